export { AppShell as default } from '@/bootstrap/AppShell';
