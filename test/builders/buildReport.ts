import { DateFormatter } from '../../src/utils/DateFormatter';
import { buildCheck, buildMedia } from './buildRecords';
import type {
  ReportCheck,
  ReportContent,
  ReportImage,
} from '../../src/reports/reportContent';
import type { Annotation, Media } from '../../src/types/records';

export const BRITISH_DATE_FORMATTER = new DateFormatter({
  locale: 'en-GB',
  uses24HourClock: true,
});

/** Texts of at most 2,000 characters that are hard to wrap or to escape. */
export const EDGE_CASE_TEXTS = {
  prose: 'She slept well and says that it feels better today. '.repeat(38),
  'one word': 'W'.repeat(2000),
  'short lines': 'a\n'.repeat(1000),
  capitals: 'WWW MMM QQQ @@@ %%% '.repeat(100),
  Chinese: '她昨晚睡得很好，今天说耳朵不疼了。'.repeat(117),
  Russian: 'Ночью спала хорошо, жалоб на шум меньше. '.repeat(48),
  Arabic: 'نامت جيدا الليلة ولم تشتك من أذنها. '.repeat(55),
  Tamil: 'நேற்று இரவு நன்றாக தூங்கினாள். '.repeat(64),
  emoji: '👂👩‍👩‍👧🇧🇷👍🏽'.repeat(200),
  markup: '<script>alert("x")</script> &amp; </p><img src=x> '.repeat(39),
};

export function buildReportImages(
  count: number,
  {
    annotations = [],
    ...fields
  }: Partial<Media> & { annotations?: Annotation[] } = {},
): ReportImage[] {
  return Array.from({ length: count }, (_, index) => ({
    number: index + 1,
    media: { ...buildMedia(fields), filePath: 'photo.jpg' },
    annotations,
  }));
}

export function buildReportContent(
  checks: Partial<ReportCheck>[],
  profileName = 'Mia',
): ReportContent {
  return {
    profileName,
    createdAt: '2027-01-12T12:00:00.000Z',
    checks: checks.map((check) => ({ ...buildCheck(), images: [], ...check })),
  };
}
