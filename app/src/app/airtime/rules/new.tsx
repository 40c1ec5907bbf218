export { NewRuleScreen as default } from '../../../features/airtime/rules/new-rule-screen';
