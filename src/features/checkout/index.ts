export { isRefusal } from './model/isRefusal';
export { useAddCard } from './model/useAddCard';
export { useCheckout, type Checkout } from './model/useCheckout';
export { useOutcomeLookups } from './model/useOutcomeLookups';
export { AddCardRow } from './ui/AddCardRow';
export { CheckoutButton } from './ui/CheckoutButton';
export { PaymentChoice, PaymentChoiceRow } from './ui/PaymentChoice';
export { PendingRequestCards } from './ui/PendingRequestCards';
export { SuccessScreen } from './ui/SuccessScreen';
