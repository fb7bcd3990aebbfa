import { clsx } from 'clsx';
import FileText from 'lucide-react-native/icons/file-text';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Icon, IconButton } from '../../../components/ui/index.ts';
import type { ReceiptPage } from '../../../store/index.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';
import { InvoiceViewer } from './InvoiceViewer.tsx';

/** The strip's share of the height that the keyboard leaves free. */
const STRIP_HEIGHT_FRACTION = 0.22;

interface InvoicePaneProps {
  pages: readonly ReceiptPage[];
  /** A strip pinned above the fields, instead of a pane that fills the free space. */
  isStrip: boolean;
  onToggleSize?: () => void;
}

export function InvoicePane({ pages, isStrip, onToggleSize }: InvoicePaneProps): ReactNode {
  const { t } = useTranslation();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const { receipt, highlightedBox } = useReceiptEditor();
  const { counterpartyTaxId, counterpartyName, ncf } = receipt.fieldEvidence;

  return (
    <View
      className={clsx(
        'mx-4 mb-2 items-center justify-center overflow-hidden rounded-row border border-hairline',
        pages.length === 0 ? 'bg-subtle' : 'bg-backdrop',
        !isStrip && 'flex-1',
      )}
      style={
        isStrip && { height: Math.round((windowHeight - keyboardHeight) * STRIP_HEIGHT_FRACTION) }
      }
    >
      {pages.length === 0 ? (
        <Icon icon={FileText} tone="muted" size={48} />
      ) : (
        <InvoiceViewer
          pages={pages}
          highlightedBox={highlightedBox}
          initialBox={counterpartyTaxId?.box ?? counterpartyName?.box ?? ncf?.box ?? null}
          isCompact={isStrip}
        />
      )}
      {onToggleSize && keyboardHeight === 0 && (
        <IconButton
          icon={isStrip ? Maximize2 : Minimize2}
          tone="inverse"
          label={isStrip ? t('review.viewer.expand') : t('review.viewer.collapse')}
          // Clear of the issuer's name and RNC in the strip, and of the zoom controls in the pane.
          className={clsx('absolute right-2 bg-navy', isStrip ? 'bottom-2' : 'top-2')}
          onPress={onToggleSize}
        />
      )}
    </View>
  );
}
