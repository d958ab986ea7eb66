import { AuthSession } from '../access/entities/auth-session.entity';
import { EmailedCode } from '../codes/entities/emailed-code.entity';
import { OrderGrantEntity } from '../orders/entities/order-grant.entity';
import { OrderEntity } from '../orders/entities/order.entity';
import { PushToken } from '../push/entities/push-token.entity';
import { User } from '../users/entities/user.entity';
import { FavouriteEntity } from '../favourites/entities/favourite.entity';
import { VendorEntity } from '../vendors/entities/vendor.entity';
import { MenuSectionEntity } from '../menus/entities/menu-section.entity';
import { MenuItemEntity } from '../menus/entities/menu-item.entity';
import { OptionGroupEntity } from '../menus/entities/option-group.entity';
import { MenuOptionEntity } from '../menus/entities/menu-option.entity';
import { PitchEntity } from '../sessions/entities/pitch.entity';
import { TradingSessionEntity } from '../sessions/entities/trading-session.entity';

// prettier-ignore
export const ENTITIES = [
  User,
  AuthSession,
  EmailedCode,
  PushToken,
  FavouriteEntity,
  OrderEntity,
  OrderGrantEntity,
  VendorEntity,
  MenuSectionEntity,
  MenuItemEntity,
  OptionGroupEntity,
  MenuOptionEntity,
  PitchEntity,
  TradingSessionEntity,
];
