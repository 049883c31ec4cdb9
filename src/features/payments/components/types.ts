import type { Tender } from '../submitPayment';

export type TenderSheetProps = {
  /** What the owner pays, tip included. */
  amount: string;
  /** Starts the payment. It rejects if the PIN or badge in `tender` is refused. */
  onSubmit: (tender: Tender) => Promise<void>;
  onClose: () => void;
};
