/** Runs in the page. It stands in for the lens alone: the app's own decoder reads the frames. */
function installCamera() {
  const [width, height] = [640, 480];
  const lens = { picture: undefined, framesRead: 0 };
  Object.assign(window, { lens });

  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const pen = canvas.getContext('2d');
    const stream = canvas.captureStream();
    const [track] = stream.getVideoTracks();
    track.getSettings = () => ({ width, height, facingMode: 'environment' });

    let frame = 0;
    const filming = setInterval(() => {
      if (track.readyState === 'ended') clearInterval(filming);
      pen.fillStyle = '#445';
      pen.fillRect(0, 0, width, height);
      if (!lens.picture) return;
      // A hand is never still, and expo-camera drops reports that are exactly alike.
      const left = 150 + (frame++ % 17);
      pen.fillStyle = 'white';
      pen.fillRect(left - 20, 60, 360, 360);
      pen.drawImage(lens.picture, left, 80, 320, 320);
    }, 100);
    return stream;
  };

  const takeFrame = window.createImageBitmap.bind(window);
  window.createImageBitmap = (source, ...options) => {
    if (source instanceof HTMLVideoElement) lens.framesRead += 1;
    return takeFrame(source, ...options);
  };
}

/** Gives a page a camera, before the page asks for one. */
export async function giveCamera(page) {
  await page.addInitScript(installCamera);
  await page.evaluate(installCamera);
  return {
    /** Holds up a square PNG, such as a screenshot of a QR code. */
    show: (png) =>
      page.evaluate(
        async (bytes) => {
          globalThis.lens.picture = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
        },
        [...png],
      ),

    /** Waits until the app has taken this many more frames to decode. */
    async framesRead(count) {
      const before = await page.evaluate(() => globalThis.lens.framesRead);
      await page.waitForFunction((total) => globalThis.lens.framesRead >= total, before + count);
    },

    async lookAway() {
      await page.evaluate(() => void (globalThis.lens.picture = undefined));
      await this.framesRead(3);
    },
  };
}

/** A picture of the QR code on the ticket that a page shows. */
export const photographTicket = (page) => page.getByRole('img', { name: 'Ticket QR code' }).screenshot();
