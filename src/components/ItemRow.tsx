import { getStockStatus } from '@/domain/expiry';
import { formatDate } from '@/domain/formatting';
import { STOCK_STATUS_LABELS } from '@/domain/labels';
import type { IsoDate, ItemDraft } from '@/domain/model';
import { isMissingSupplyData } from '@/domain/survivalEstimate';
import { formatQuantity } from '@/domain/units';
import { CONTROL_MAX_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';
import { CATEGORY_ICONS } from './iconNames';
import { ListRow, type ListRowProps } from './ListRow';
import { StatusBadge } from './StatusBadge';

const MISSING_DATA_HINT = 'No calorie/volume data';

interface ItemRowProps extends Pick<
  ListRowProps,
  | 'onPress'
  | 'control'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | 'testID'
> {
  item: ItemDraft;
  today: IsoDate;
  showsIcon?: boolean;
  /** Replaces the expiry date and storage location after the quantity. */
  detail?: string;
}

function formatDefaultDetail({
  expiryDate,
  storageLocation,
}: ItemDraft): string {
  const expiry = expiryDate === null ? 'No expiry' : formatDate(expiryDate);
  return storageLocation === null ? expiry : `${expiry} · ${storageLocation}`;
}

export function ItemRow({
  item,
  today,
  showsIcon = false,
  detail = formatDefaultDetail(item),
  ...rowProps
}: ItemRowProps) {
  const status = getStockStatus(item, today);
  const summary = `${formatQuantity(item.quantity, item.unit)} · ${detail}`;
  const hint = isMissingSupplyData(item) ? MISSING_DATA_HINT : null;

  return (
    <ListRow
      {...rowProps}
      title={item.name}
      icon={showsIcon ? CATEGORY_ICONS[item.category] : undefined}
      label={[item.name, summary, STOCK_STATUS_LABELS[status], hint]
        .filter(Boolean)
        .join(', ')}
      subtitle={
        <>
          {summary}
          {hint && (
            <AppText
              variant="caption"
              color="primary"
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            >
              {`\n${hint}`}
            </AppText>
          )}
        </>
      }
      trailing={<StatusBadge status={status} />}
    />
  );
}
