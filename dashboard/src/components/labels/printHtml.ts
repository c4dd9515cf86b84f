/** Opens the browser's print window for the document `html`. */
export async function printHtml(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  // Firefox prints nothing from a frame with `display: none`.
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const frameWindow = frame.contentWindow;
  if (!frameWindow) throw new Error('the print frame has no contentWindow');
  await Promise.all([...frameWindow.document.fonts].map((font) => font.load()));
  frameWindow.onafterprint = () => frame.remove();
  frameWindow.print();
}
