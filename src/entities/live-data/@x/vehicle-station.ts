export { useLastUpdatedText } from '../model/useLastUpdatedText';
