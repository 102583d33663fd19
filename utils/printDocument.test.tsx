import { printAsync } from "expo-print";
import { html } from "../domain/reports/html";
import { printDocument } from "./printDocument";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), Orientation: { landscape: "landscape" } }));

const DOCUMENT = { title: "Register", orientation: "landscape", content: html`<p>Robins</p>` };

test("the print dialog gets the document's markup and orientation", async () => {
  await printDocument(DOCUMENT);
  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: "<p>Robins</p>", orientation: "landscape" }),
  );
});

test("closing the print dialog is not an error", async () => {
  printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });
  await expect(printDocument(DOCUMENT)).resolves.toBeUndefined();
});

test("a failed print job rejects", async () => {
  const error = { code: "ERR_PRINTING_JOB_FAILED" };
  printAsync.mockRejectedValueOnce(error);
  await expect(printDocument(DOCUMENT)).rejects.toBe(error);
});
