export { invalidateBilling } from '../model/billingQueries';
