import { create } from 'zustand';

/** What the sign-in screen tells someone who has just left. */
export const useFarewell = create<{ words?: string }>(() => ({}));
