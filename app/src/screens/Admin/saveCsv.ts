import { device } from '../../services/platform';

export const saveCsv = device.exportFiles.shareCsv;
