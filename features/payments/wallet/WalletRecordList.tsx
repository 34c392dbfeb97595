import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/shared/account/account';
import { EmptyCard } from '@/shared/components/ui/EmptyCard';
import { RowList } from '@/shared/components/ui/RowList';
import { SegmentedControl } from '@/shared/components/ui/SegmentedControl';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useLivePages } from '@/shared/query/pagedItems';
import { PayoutRow } from './PayoutRow';
import { PurchaseRow } from './PurchaseRow';
import { TipRow } from './TipRow';
import {
  buildWalletRecordsQuery,
  type WalletListName,
  type WalletRecord,
} from './walletRepository';

const EMPTY_SCENES = {
  purchases: 'box',
  tipsSent: 'helping',
  tipsReceived: 'postbox',
  payouts: 'tea',
} as const;

interface WalletRecordListProps extends PropsWithChildren {
  listNames: [WalletListName, WalletListName];
}

/** The body of Point Shop and Earnings: `children`, then two lists under a segmented control. */
export function WalletRecordList({ listNames, children }: WalletRecordListProps): ReactNode {
  const { t } = useTranslation();
  const [listName, setListName] = useState(listNames[0]);
  const records = useLivePages(buildWalletRecordsQuery(useAccount(), listName));
  const options = listNames.map((value) => ({ value, label: t(`wallet.lists.${value}`) }));

  return (
    <RowList
      source={records}
      getKey={(record) => record.id}
      renderRow={renderRecord}
      header={
        <View className="gap-3 px-4 pb-3 pt-1">
          {children}
          <SegmentedControl options={options} selectedValue={listName} onSelect={setListName} />
        </View>
      }
      emptyView={
        <View className="px-4">
          <EmptyCard
            scene={EMPTY_SCENES[listName]}
            title={t(`wallet.emptyTitles.${listName}`)}
            message={t(`wallet.emptyMessages.${listName}`)}
          />
        </View>
      }
    />
  );
}

function renderRecord(record: WalletRecord): ReactNode {
  if ('productId' in record) return <PurchaseRow purchase={record} />;
  return 'yenAmount' in record ? <PayoutRow payout={record} /> : <TipRow tip={record} />;
}
