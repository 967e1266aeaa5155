export { ExploreScreen as default } from '@/features/events/explore-screen';
