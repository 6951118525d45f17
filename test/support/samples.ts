export * from '@/dev/samples';
