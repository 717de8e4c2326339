export { ReportProblemPage } from './ui/ReportProblemPage';
