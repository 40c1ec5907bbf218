export { RuleScreen as default } from '../../../../features/airtime/rules/rule-screen';
