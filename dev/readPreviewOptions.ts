import type { ReminderPermission } from '@/services/reminders';
import type { PartialUserData } from '@/store/upsertUserData';

export type PreviewOptions = {
  /** Shows the placeholder banner. Defaults to true. */
  hasAd?: boolean;
  /** Shows the real sponsor banner from this URL in place of the placeholder. */
  adUrl?: string;
  /** Defaults to 'granted'. */
  reminderPermission?: ReminderPermission;
  /** Starts with the records of a learner who has used the app for some weeks. */
  hasSampleData?: boolean;
  /** Settings and records to start with, applied after the sample data. */
  data?: PartialUserData;
};

/** Reads the JSON in the page's `preview` URL parameter. */
export function readPreviewOptions(): PreviewOptions {
  return JSON.parse(new URLSearchParams(window.location.search).get('preview') ?? '{}');
}
