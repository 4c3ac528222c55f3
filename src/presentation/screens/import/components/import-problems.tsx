import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_IMPORT_FILE_SIZE_MB, type ImportProblem } from '@domain/transfer/import-preview';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Section } from '@presentation/base/widgets/layout/section';
import { ListRow } from '@presentation/base/widgets/lists/list-row';
import { RowGroup } from '@presentation/base/widgets/lists/row-group';

const PAGE_SIZE = 25;

export function ImportProblems({ problems }: { problems: readonly ImportProblem[] }): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (problems.length === 0) return null;

  return (
    <Section title={t('import.problems', { total: problems.length })}>
      <RowGroup>
        {problems.slice(0, visibleCount).map(({ fileName, cause, recordNumber, field }, index) => (
          <ListRow
            key={index}
            isDestructive
            icon="alert-circle-outline"
            title={fileName}
            subtitle={t(`import.causes.${cause}`, { recordNumber, field, limit: MAX_IMPORT_FILE_SIZE_MB })}
          />
        ))}
      </RowGroup>
      {problems.length > visibleCount && (
        <Button
          isSmall
          variant="plain"
          label={t('import.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
