import { useEffect } from 'react';
import { createStore } from './createStore';
import { context } from './runtime';

const usePhotoUris = createStore<Record<string, string | undefined>>({});

/** What an image view can show for a kept photo. Undefined until it is found, or if it is missing. */
export function usePhotoUri(name: string | null): string | undefined {
  const uri = usePhotoUris((uris) => (name ? uris[name] : undefined));
  useEffect(() => {
    if (!name || uri) return;
    context()
      .devices.files.uriOf(name)
      .then((found) => usePhotoUris.setState({ [name]: found }))
      .catch(() => undefined);
  }, [name, uri]);
  return uri;
}
