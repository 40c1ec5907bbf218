export { RulesScreen as default } from '../../../features/airtime/rules/rules-screen';
