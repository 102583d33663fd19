import type { PrintDocument } from "../domain/reports/html";

/** Resolves once `markup` and its images have loaded. */
function loadHiddenFrame(markup: string): Promise<HTMLIFrameElement> {
  return new Promise((resolve) => {
    const frame = document.createElement("iframe");
    frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
    frame.srcdoc = markup;
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

/** In a browser expo-print ignores `html` and prints the app's own page, so the document gets a frame of its own. */
export async function printDocument({ title, content }: PrintDocument): Promise<void> {
  const frame = await loadHiddenFrame(content.markup);
  const frameWindow = frame.contentWindow;
  if (!frameWindow) throw new Error("The print frame has no contentWindow.");

  // Browsers name a saved PDF after the top-level document.
  const appTitle = document.title;
  document.title = title;
  frameWindow.addEventListener("afterprint", () => {
    document.title = appTitle;
    frame.remove();
  });
  frameWindow.print();
}
