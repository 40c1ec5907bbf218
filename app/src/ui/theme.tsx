import { createContext, type PropsWithChildren, use } from 'react';
import { useColorScheme } from 'react-native';
import { dark, light } from './tokens';

const Colours = createContext(light);

/** Follows the device, unless a screen such as the camera's is always dark. */
export function Theme({ alwaysDark, children }: PropsWithChildren<{ alwaysDark?: boolean }>) {
  const scheme = useColorScheme();
  return <Colours value={alwaysDark || scheme === 'dark' ? dark : light}>{children}</Colours>;
}

export const useColours = () => use(Colours);
