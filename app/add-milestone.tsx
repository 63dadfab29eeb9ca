export { MilestoneSheet as default } from '@/components/milestones/MilestoneSheet';
