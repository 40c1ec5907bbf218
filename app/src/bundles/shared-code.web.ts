let loading: Promise<unknown> | undefined;

const addScript = (src: string) =>
  new Promise((onload, onerror) =>
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror })),
  );

/** Loads the modules that the on-demand files share. Only a release has such a file: see defer-shared-code.mts. */
export async function loadSharedCode(): Promise<void> {
  const url = document.querySelector<HTMLMetaElement>('meta[name=shared-code]')?.content;
  try {
    if (url) await (loading ??= addScript(url));
  } catch (error) {
    loading = undefined;
    throw error;
  }
}
