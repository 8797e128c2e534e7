import FlagIcon from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/atoms/Icon';
import { IconTile } from '../../../components/atoms/IconTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { getVerdict, VERDICT_APPEARANCES } from '../../../components/molecules/VerdictChip';
import type { AttemptAnswer, Domain } from '../../../domain/models';
import { getDomainName } from '../../../i18n/domainNames';

interface AnswerRowProps {
  index: number;
  answer: AttemptAnswer;
  domains: Domain[];
  /** Undefined until the question's text is available. */
  topic: string | undefined;
  onPress(): void;
}

export function AnswerRow({
  index,
  answer,
  domains,
  topic,
  onPress,
}: AnswerRowProps): ReactElement {
  const { t } = useTranslation();
  const verdict = getVerdict(answer);
  const domain = domains.find(({ id }) => id === answer.domainId);
  const [title, ...details] = [
    topic,
    t('results.questionNumber', { position: index + 1 }),
    domain && getDomainName(t, domain),
  ].filter(text => text !== undefined);
  const labelParts = [
    title,
    ...details,
    t(`verdicts.${verdict}`),
    answer.flagged && t('runner.cell.flagged'),
  ];
  return (
    <ListRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      title={title}
      titleVariant="label"
      subtitle={details.join(' · ')}
      leading={<IconTile {...VERDICT_APPEARANCES[verdict]} />}
      trailing={answer.flagged ? <Icon icon={FlagIcon} color="warning" size={18} /> : null}
      onPress={onPress}
    />
  );
}
