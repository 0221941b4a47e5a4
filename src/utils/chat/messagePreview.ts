import type { MessagePreview, ReferenceType } from '../../types/api';

const REFERENCE_LABELS: Record<ReferenceType, string> = {
  vehicle: 'Shared a truck',
  task: 'Shared a task',
  tank: 'Shared a tank',
  topup: 'Shared a top-up',
};

/** One line that stands for a message in a quote or in the inbox. */
export function describeMessage({
  isRemoved,
  text,
  hasPhoto,
  referenceType,
}: Pick<MessagePreview, 'isRemoved' | 'text' | 'hasPhoto' | 'referenceType'>): string {
  if (isRemoved) return 'Message removed';
  if (text) return text.replace(/\s+/g, ' ');
  return referenceType && !hasPhoto ? REFERENCE_LABELS[referenceType] : 'Photo';
}
