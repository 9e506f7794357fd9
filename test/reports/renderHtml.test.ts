import { layOutReport } from '../../src/reports/layOutReport';
import { renderHtml } from '../../src/reports/renderHtml';
import { buildAnnotation } from '../builders/buildRecords';
import {
  BRITISH_DATE_FORMATTER,
  buildReportContent,
  buildReportImages,
} from '../builders/buildReport';

function renderWithText(text: string) {
  const annotations = [buildAnnotation({ kind: 'note', text })];
  const images = buildReportImages(1, { annotations });
  const content = buildReportContent(
    [{ title: text, notes: text, details: text, images }],
    text,
  );
  return renderHtml(
    layOutReport(content, 'a4', BRITISH_DATE_FORMATTER),
    new Map([[images[0].media.id, Uint8Array.of(0xff, 0xd8, 0xff)]]),
  );
}

describe('renderHtml', () => {
  it('escapes markup in the name, title, notes, details and pins', () => {
    const html = renderWithText('<script>"&\'');

    expect(html).not.toContain('<script');
    // The name is also the document's title.
    expect(html.match(/&#60;script&#62;&#34;&#38;&#39;/g)).toHaveLength(6);
  });

  it('marks right-to-left notes and aligns them right', () => {
    expect(renderWithText('שלום!')).toMatch(/dir="rtl"[^>]*align:right">שלום!/);
  });

  it('embeds images as data URIs', () => {
    expect(renderWithText('Mia')).toContain(
      'src="data:image/jpeg;base64,/9j/"',
    );
  });
});
