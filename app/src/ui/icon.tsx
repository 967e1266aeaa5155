import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Image from 'lucide-react-native/icons/image';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LogOut from 'lucide-react-native/icons/log-out';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wine from 'lucide-react-native/icons/wine';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { type Color, useColors } from './theme';

/** Each is imported by its own path: the package's root would add megabytes to the bundle. */
const icons = {
  filters: SlidersHorizontal,
  share: Share,
  search: Search,
  navigation: Navigation,
  map: MapIcon,
  locate: LocateFixed,
  list: List,
  heart: Heart,
  'bell-off': BellOff,
  bell: Bell,
  'arrow-left': ArrowLeft,
  calendar: Calendar,
  camera: Camera,
  'camera-off': CameraOff,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'circle-alert': CircleAlert,
  'circle-check': CircleCheck,
  clock: Clock,
  compass: Compass,
  eye: Eye,
  'eye-off': EyeOff,
  hourglass: Hourglass,
  image: Image,
  'log-out': LogOut,
  'map-pin': MapPin,
  minus: Minus,
  pencil: Pencil,
  plus: Plus,
  'scan-line': ScanLine,
  store: Store,
  tag: Tag,
  ticket: Ticket,
  trash: Trash2,
  'triangle-alert': TriangleAlert,
  user: User,
  wallet: Wallet,
  'wifi-off': WifiOff,
  wine: Wine,
  x: X,
};

export type IconName = keyof typeof icons;

interface Props {
  name: IconName;
  color?: Color;
  /** For grounds that do not follow the theme. */
  fixedColor?: string;
  size?: number;
}

export function Icon({ name, color = 'ink', fixedColor, size = 20 }: Props): ReactNode {
  const Drawing = icons[name];
  const colors = useColors();
  return (
    <Drawing
      aria-hidden
      size={size}
      strokeWidth={1.75}
      color={fixedColor ?? colors[color]}
      style={{ flexShrink: 0 }}
    />
  );
}
