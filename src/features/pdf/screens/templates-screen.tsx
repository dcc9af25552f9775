import { Card } from '@/components/card';
import { ErrorState } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { SegmentedControl } from '@/components/segmented-control';

import { AccentPicker } from '../components/accent-picker';
import { PageThumbnail } from '../components/page-thumbnail';
import { TemplatePicker } from '../components/template-picker';
import { useDocumentStyle } from '../hooks/use-document-style';
import { useTemplatePreviews } from '../hooks/use-page-preview';

import type { Option } from '@/components/option';
import type { PaperSize } from '@/domain/records/profile';
import type { ReactNode } from 'react';

const PAPER_OPTIONS: Option<PaperSize>[] = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'US Letter' },
];

export function TemplatesScreen(): ReactNode {
  const { documentStyle, changeStyle } = useDocumentStyle();
  const { data: previews = [], error, refetch } = useTemplatePreviews();
  return (
    <Screen title="Templates">
      <TemplatePicker
        documentStyle={documentStyle}
        previews={previews}
        onChange={(template) => changeStyle({ template })}
      />
      <AccentPicker
        value={documentStyle.accentColor}
        onChange={(accentColor) => changeStyle({ accentColor })}
      />
      <Section title="Paper size">
        <SegmentedControl
          label="Paper size"
          options={PAPER_OPTIONS}
          value={documentStyle.paperSize}
          onChange={(paperSize) => changeStyle({ paperSize })}
        />
      </Section>
      <Section
        title="Preview"
        footnote="Documents that you have already finalised keep their look."
      >
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Card isFlush>
            <PageThumbnail
              html={previews.find(({ template }) => template === documentStyle.template)?.job.html}
              paperSize={documentStyle.paperSize}
              label="Template preview"
            />
          </Card>
        )}
      </Section>
    </Screen>
  );
}
