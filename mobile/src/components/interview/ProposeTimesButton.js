import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ProposalSheet } from './ProposalSheet';

export function ProposeTimesButton({ application, isIconOnly }) {
  const { t } = useTranslation('interviews');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const buttonProps = {
    icon: 'calendar-outline',
    label: t(application.interview ? 'propose.again' : 'propose.title'),
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      {isIconOnly ? <IconButton {...buttonProps} /> : <Button variant="outline" {...buttonProps} />}
      {isSheetOpen && <ProposalSheet application={application} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
