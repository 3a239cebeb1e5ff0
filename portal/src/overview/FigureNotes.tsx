import type { SummaryFigures } from '../../../lib/stats/figures';

interface FigureNotesProps {
  figures: SummaryFigures;
}

export function FigureNotes({ figures }: FigureNotesProps) {
  const { dailyNote, unconfirmedNote, noDeliveryDuration } = figures;
  const deliveryNote = noDeliveryDuration && `No basal insulin for ${noDeliveryDuration} in all.`;
  const text = [dailyNote, unconfirmedNote, deliveryNote].filter(Boolean).join(' ');
  return text && <p className="caption figure-notes">{text}</p>;
}
