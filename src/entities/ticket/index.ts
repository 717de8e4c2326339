export { coversRide, findTicketForLeg } from './model/findTicketForLeg';
export { readQrSeed } from './model/qrSeeds';
export {
  getCurrentValidation,
  isActiveTicket,
  type ActiveTicket,
  type WalletTicket,
} from './model/ticketState';
export { getSecondsLeft, getTimeLeft } from './model/timeLeft';
export { useProducts } from './model/useProducts';
export { useTicketSync } from './model/useTicketSync';
export { useTicketText } from './model/useTicketText';
export { useUsableTickets, useWallet, type WalletState } from './model/useWallet';
export { uploadPendingValidations, usePendingValidations } from './model/validationUpload';
export { removeTicket, savePurchase, saveWallet } from './model/walletQuery';
export { Perforation } from './ui/Perforation';
export { ProductIcon } from './ui/ProductIcon';
export { TicketButton } from './ui/TicketButton';
export { TICKET_COLORS } from './ui/ticketColors';
export { TicketStripes } from './ui/TicketStripes';
