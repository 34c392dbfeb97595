import './preview.css';
import { browserLocalPersistence } from 'firebase/auth';
import { registerApp } from '@/registerApp';
import { createDevServices } from './client/createDevServices';
import { ListDatePicker } from './standIns/ListDatePicker';

registerApp(
  createDevServices({
    appUrl: new URL(window.location.href),
    persistence: browserLocalPersistence,
    deviceServices: {
      DatePicker: ListDatePicker,
    },
  }),
);
