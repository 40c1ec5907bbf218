export { EditRuleScreen as default } from '../../../../features/airtime/rules/edit-rule-screen';
