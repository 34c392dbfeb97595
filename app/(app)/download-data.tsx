export { DataExportScreen as default } from '@/features/settings/dataExport/DataExportScreen';
