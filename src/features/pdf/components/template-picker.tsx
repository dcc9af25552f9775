import { Pressable, StyleSheet, View } from 'react-native';

import { HStack } from '@/components/flex';
import { Icon } from '@/components/icon';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { documentStyleSchema, type DocumentStyle } from '@/domain/records/profile';
import { radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { PageThumbnail } from './page-thumbnail';

import type { TemplatePreview } from '../repositories/document-style';
import type { ReactNode } from 'react';

type Template = DocumentStyle['template'];

const TEMPLATE_TEXTS: Record<Template, { label: string; description: string }> = {
  letterhead: {
    label: 'Letterhead',
    description: 'A classic business letter. It uses little ink when printed.',
  },
  banner: {
    label: 'Banner',
    description: 'The amount and due date up front, on a block of your colour.',
  },
  compact: {
    label: 'Compact',
    description: 'For long lists of parts and hours. It fits the most lines on a page.',
  },
};

interface TemplatePickerProps {
  documentStyle: DocumentStyle;
  previews: TemplatePreview[];
  onChange(template: Template): void;
}

export function TemplatePicker({
  documentStyle,
  previews,
  onChange,
}: TemplatePickerProps): ReactNode {
  const colors = useColors();
  return (
    <Section footnote={TEMPLATE_TEXTS[documentStyle.template].description}>
      <HStack role="radiogroup" aria-label="Template" gap="sm" align="flex-start">
        {documentStyleSchema.shape.template.options.map((template) => {
          const { label } = TEMPLATE_TEXTS[template];
          const isSelected = template === documentStyle.template;
          return (
            <Pressable
              key={template}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(template)}
              style={({ pressed }) => [styles.option, pressed && styles.pressed]}
            >
              <View
                style={[styles.frame, { borderColor: isSelected ? colors.accent : colors.border }]}
              >
                <PageThumbnail
                  html={previews.find((preview) => preview.template === template)?.job.html}
                  paperSize={documentStyle.paperSize}
                  label={`${label} thumbnail`}
                />
                {isSelected && (
                  <View style={[styles.checkmark, { backgroundColor: colors.accent }]}>
                    <Icon name="checkmark" size={16} color="onAccent" />
                  </View>
                )}
              </View>
              <Text
                adjustsFontSizeToFit
                numberOfLines={1}
                variant="label"
                color={isSelected ? 'accent' : 'text'}
                align="center"
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </HStack>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: spacing.sm },
  pressed: { opacity: 0.6 },
  frame: { borderWidth: 2, borderRadius: radius.tile, overflow: 'hidden' },
  checkmark: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
