import Briefcase from 'lucide-react-native/icons/briefcase';
import Coins from 'lucide-react-native/icons/coins';
import Laptop from 'lucide-react-native/icons/laptop';
import Tag from 'lucide-react-native/icons/tag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Glyph } from '@/components/ui/Icon';
import type { Source } from '@/lib/domain/records/records';

export const SOURCE_GLYPHS: Record<Source, Glyph> = {
  Business: Briefcase,
  Sales: Tag,
  Investment: TrendingUp,
  Freelance: Laptop,
  Salary: Wallet,
  Other: Coins,
};
