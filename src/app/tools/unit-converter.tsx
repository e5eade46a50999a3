export { UnitConverterScreen as default } from '../../features/tools/unit-converter/UnitConverterScreen';
