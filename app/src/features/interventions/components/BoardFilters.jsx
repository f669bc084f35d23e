import { MAX_COUNT } from '@zonebook/domain/limits';
import { STATUS_LABELS, STATUSES } from '@zonebook/domain/statuses';
import { countOf } from '@zonebook/domain/words';
import Chip from '../../../components/Chip';
import ChipStrip from '../../../components/ChipStrip';
import Row from '../../../components/Row';
import { useSheet } from '../../../components/SheetHost';
import useMenu from '../../../components/useMenu';
import TechnicianPicker from '../../planning/components/TechnicianPicker';
import BoardFigure from './BoardFigure';
import PeriodPicker from './PeriodPicker';

// The server stops counting there.
const shown = count =>
  count === MAX_COUNT.countedOnBoard ? `${count}+` : count;

export default function BoardFilters({
  filter: { status, period, technician },
  counts = {},
  onChange,
}) {
  const openSheet = useSheet();
  const openMenu = useMenu();

  const statusChoice = option => ({
    selected: option === status,
    onPress: () => onChange({ status: option }),
  });

  const chooseStatus = () =>
    openMenu('Status', [
      { title: 'Any status', ...statusChoice(undefined) },
      ...STATUSES.map(option => ({
        title: STATUS_LABELS[option],
        detail: countOf(shown(counts[option] ?? 0), 'intervention'),
        ...statusChoice(option),
      })),
    ]);

  async function choose(field, Picker, options) {
    const chosen = await openSheet(Picker, options);
    if (chosen) onChange({ [field]: chosen });
  }

  return (
    <>
      <Row gap={12} align="stretch">
        <BoardFigure
          label="To invoice"
          icon="receipt-outline"
          count={shown(counts.completed)}
          {...statusChoice('completed')}
        />
        <BoardFigure
          label="Invoiced"
          icon="checkmark-done-outline"
          count={shown(counts.invoiced)}
          {...statusChoice('invoiced')}
        />
      </Row>
      <ChipStrip>
        <Chip
          opensMenu
          title={STATUS_LABELS[status] ?? 'Any status'}
          selected={Boolean(status)}
          onPress={chooseStatus}
        />
        <Chip
          opensMenu
          title={period.label}
          selected={Boolean(period.from)}
          onPress={() =>
            choose('period', PeriodPicker, { title: 'Dates', current: period })
          }
        />
        <Chip
          opensMenu
          title={technician.name}
          selected={Boolean(technician.id)}
          onPress={() =>
            choose('technician', TechnicianPicker, {
              title: 'Technician',
              tall: true,
              isFilter: true,
            })
          }
        />
      </ChipStrip>
    </>
  );
}
