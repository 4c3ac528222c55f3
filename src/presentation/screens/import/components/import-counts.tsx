import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview, MergeCounts } from '@domain/transfer/import-preview';
import { joinParts } from '@presentation/base/formatting/join-parts';
import { ListRow } from '@presentation/base/widgets/lists/list-row';
import { RowGroup } from '@presentation/base/widgets/lists/row-group';

const RECORD_KINDS = [
  { kind: 'logs', icon: 'journal-outline' },
  { kind: 'plans', icon: 'bookmark-outline' },
  { kind: 'beans', icon: 'leaf-outline' },
  { kind: 'profiles', icon: 'options-outline' },
] as const;
const OUTCOMES = ['added', 'updated', 'skipped'] as const;

export function ImportCounts({ preview }: { preview: ImportPreview }): ReactElement | null {
  const { t } = useTranslation();
  const describeCounts = (counts: MergeCounts): string =>
    joinParts(
      ...OUTCOMES.map((outcome) => counts[outcome] > 0 && t(`import.counts.${outcome}`, { total: counts[outcome] })),
    );
  const rows = RECORD_KINDS.map((row) => ({ ...row, summary: describeCounts(preview.counts[row.kind]) })).filter(
    ({ summary }) => summary !== '',
  );
  if (rows.length === 0 && !preview.hasNewerSettings) return null;

  return (
    <RowGroup>
      {rows.map(({ kind, icon, summary }) => (
        <ListRow key={kind} icon={icon} title={t(`import.records.${kind}`)} subtitle={summary} />
      ))}
      {preview.hasNewerSettings && (
        <ListRow icon="settings-outline" title={t('settings.title')} subtitle={t('import.newerSettings')} />
      )}
    </RowGroup>
  );
}
