import { Orientation, printAsync } from "expo-print";
import * as v from "valibot";
import { PAGE_MARGIN_POINTS, type PrintDocument } from "../domain/reports/html";

/** iOS rejects with this code when the user closes the dialog without printing. */
const cancellationSchema = v.object({ code: v.literal("ERR_PRINT_INCOMPLETE") });

/** iOS takes its margins from this option; Android takes them from the document's `@page` rule. */
const IOS_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

/** Opens the system's print dialog, which also saves as PDF. Cancelling it is not an error. */
export async function printDocument({ content, orientation }: PrintDocument): Promise<void> {
  try {
    await printAsync({ html: content.markup, orientation: Orientation[orientation], margins: IOS_MARGINS });
  } catch (error) {
    if (!v.is(cancellationSchema, error)) throw error;
  }
}
