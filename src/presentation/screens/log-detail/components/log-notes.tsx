import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CompletedRoast } from '@domain/roast/roast-log';
import { Card } from '@presentation/base/widgets/cards/card';
import { Section } from '@presentation/base/widgets/layout/section';
import { Row } from '@presentation/base/widgets/layout/stack';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { Badge } from '@presentation/base/widgets/text/badge';

export function LogNotes({ log: { levelReached, notes } }: { log: CompletedRoast }): ReactElement | null {
  const { t } = useTranslation();
  if (levelReached === null && notes === '') return null;

  return (
    <Section title={t('roast.notes')}>
      <Card>
        {levelReached && (
          <Row>
            <Badge label={t(`log.reached.${levelReached}`)} />
          </Row>
        )}
        {notes !== '' && <AppText selectable>{notes}</AppText>}
      </Card>
    </Section>
  );
}
