let lastFrame: HTMLIFrameElement | undefined;

/** In a browser expo-print ignores its HTML and prints the screen, so the page gets a frame of its own. */
export async function printPage(html: string): Promise<void> {
  // Some browsers print in the background, so a frame stays until the next one is needed.
  lastFrame?.remove();
  const frame = (lastFrame = document.createElement('iframe'));
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.addEventListener('load', loaded);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
