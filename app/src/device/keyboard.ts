/** Hears a physical keyboard while the screen is in front. A phone reports such keys only to text inputs. */
export function useHardwareKeys(_onKey: (key: string) => void): void {}
