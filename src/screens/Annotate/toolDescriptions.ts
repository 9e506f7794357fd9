import { ANNOTATION_COLORS } from '../../theme/palettes';
import type { IconName } from '../../components/AppIcon';
import type { Tool } from '../../stores/annotations/AnnotationEditor';
import type { AnnotationDraft } from '../../types/schemas';

export const TOOLS: Tool[] = [
  'select',
  'arrow',
  'rect',
  'ellipse',
  'label',
  'note',
];

export const TOOL_DESCRIPTIONS: Record<
  Tool,
  { name: string; icon: IconName; hint: string }
> = {
  select: {
    name: 'Select',
    icon: 'cursor-default-outline',
    hint: 'Tap a mark to change it, or drag to move it.',
  },
  arrow: {
    name: 'Arrow',
    icon: 'arrow-top-right',
    hint: 'Drag toward the spot. Two fingers zoom.',
  },
  rect: {
    name: 'Box',
    icon: 'rectangle-outline',
    hint: 'Drag across the area. Two fingers zoom.',
  },
  ellipse: {
    name: 'Ellipse',
    icon: 'ellipse-outline',
    hint: 'Drag across the area. Two fingers zoom.',
  },
  label: {
    name: 'Label',
    icon: 'format-text',
    hint: 'Tap where the label should go.',
  },
  note: {
    name: 'Note',
    icon: 'map-marker-outline',
    hint: 'Tap the photo to pin a numbered note.',
  },
};

/** Returns a description such as "Yellow arrow" or "Label: Same area". */
export function describeMark({ kind, color, text }: AnnotationDraft): string {
  const { name } = TOOL_DESCRIPTIONS[kind];
  if (text) {
    return `${name}: ${text}`;
  }
  const knownColor = ANNOTATION_COLORS.find(({ value }) => value === color);
  return knownColor ? `${knownColor.name} ${name.toLowerCase()}` : name;
}
