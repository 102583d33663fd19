import { initWasm, Resvg } from "@resvg/resvg-wasm";
import { readFile } from "node:fs/promises";
import { PageSizes, PDFDocument, StandardFonts } from "pdf-lib";

const PAGE_MARGIN = 72;

/** `initWasm` throws when it is called twice. */
let wasmInitialization: Promise<void> | undefined;

export async function renderPng(svg: string): Promise<Uint8Array> {
  wasmInitialization ??= initWasm(readFile(require.resolve("@resvg/resvg-wasm/index_bg.wasm")));
  await wasmInitialization;
  return new Resvg(svg).render().asPng();
}

export async function renderPdf(title: string, lines: string[]): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.setTitle(title);
  const page = document.addPage(PageSizes.Letter);
  const top = page.getHeight() - PAGE_MARGIN;
  const titleFont = await document.embedFont(StandardFonts.HelveticaBold);
  page.drawText(title, { x: PAGE_MARGIN, y: top, size: 22, font: titleFont });
  page.drawText(lines.join("\n"), { x: PAGE_MARGIN, y: top - 44, size: 13, lineHeight: 22 });
  return document.save();
}
