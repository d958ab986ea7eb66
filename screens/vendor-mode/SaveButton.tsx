import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FooterNotice from '../../components/FooterNotice';
import { useToast } from '../../components/Toast';
import { useAppSelector } from '../../hooks/useStore';
import { selectOnline } from '../../store/connection';
import OfflineBanner from '../common/OfflineBanner';

interface Props {
  submit(): void;
  busy: boolean;
  failure?: { message?: string };
  label?: string;
  look?: 'primary' | 'danger';
  /** A secondary button, rendered before the submit button. */
  children?: ReactNode;
}

/** A form's footer: the last submission's `failure` or an offline warning, and the submit button. */
export default function SaveButton({
  submit,
  busy,
  failure,
  label = 'Save',
  look,
  children,
}: Props) {
  const isOnline = useAppSelector(selectOnline);
  const setToast = useToast();
  const errorMessage = failure?.message;

  // An earlier save's toast would cover the error, and suggest that this one had succeeded.
  useEffect(() => {
    if (errorMessage) setToast(undefined);
  }, [errorMessage, setToast]);

  function renderBanner() {
    if (errorMessage) return <Banner tone="chilli" title={errorMessage} />;
    if (!isOnline) return <OfflineBanner detail="You'll need signal to finish this." />;
    return null;
  }

  const banner = renderBanner();
  return (
    <>
      {banner && <FooterNotice>{banner}</FooterNotice>}
      <View className="flex-row flex-wrap gap-2">
        {children}
        <Button label={label} look={look} busy={busy} onPress={submit} className="grow" />
      </View>
    </>
  );
}
