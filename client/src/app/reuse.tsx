export { PastEventPickerScreen as default } from '@/components/reuse/PastEventPickerScreen';
