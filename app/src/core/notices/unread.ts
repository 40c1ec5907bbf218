import type { Notice } from '@faaji/contract/api/notices';
import { useApi } from '../../api/client';

/** The newest notice, while it is unread. Notices are marked read all at once, so it speaks for the rest. */
export const useUnreadNotice = (): Notice | undefined =>
  useApi('GET /notices', { query: { limit: 1 } }).data?.items.find(({ read }) => !read);
