/** `answer` is what the person will tell the system's dialog: `allow`, `refuse` or `never`. */
function permission(status = 'undetermined') {
  const state = {
    answer: 'allow',
    timesAsked: 0,
    current: { status, granted: false, canAskAgain: true },
    get: async () => state.current,
    async request() {
      const granted = state.answer === 'allow';
      state.timesAsked += 1;
      state.current = {
        status: granted ? 'granted' : 'denied',
        granted,
        canAskAgain: state.answer !== 'never',
      };
      return state.current;
    },
  };
  return state;
}

export const USUAL_BRIGHTNESS = 0.3;

const newPhone = () => ({
  permissions: {
    camera: permission(),
    contacts: permission(),
    notifications: permission(process.env.EXPO_OS === 'android' ? 'denied' : undefined),
  },
  keychain: new Map(),
  contacts: [],
  codesInPhoto: [],
  vibrations: [],
  scheduled: new Map(),
  brightness: USUAL_BRIGHTNESS,
  wakeLocks: new Set(),
  /** Each request, such as `GET /v1/me`. */
  requests: [],
  /** A request waits for this before it leaves. */
  beforeRequest: async (_request) => {},
});

/** All that lies beyond the app. Tests set it, and read what the app did to it. */
export const phone = newPhone();

export const resetPhone = () => void Object.assign(phone, newPhone());
