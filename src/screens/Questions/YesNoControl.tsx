import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import SegmentedControl from '../../components/ui/SegmentedControl/SegmentedControl';

interface YesNoControlProps {
  /** The accessible name of the group. */
  label: string;
  value: boolean | null;
  onChange(value: boolean): void;
}

export default function YesNoControl(props: YesNoControlProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t('questions.yes') },
    { value: false, label: t('questions.no') },
  ];

  return <SegmentedControl options={options} {...props} />;
}
