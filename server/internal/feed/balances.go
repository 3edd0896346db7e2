package feed

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/database"
	"novalane/server/internal/model"
)

type balanceImporter struct {
	*changeSet
	leaseRefs keyIndex
}

func newBalanceImporter(changes *changeSet) importer {
	return &balanceImporter{changeSet: changes, leaseRefs: keyIndex{}}
}

func (i *balanceImporter) importBatch(rows []*row) error {
	leases, leaseIDs, err := i.findLeases(rows)
	if err != nil {
		return err
	}
	storedBalances, err := findByKey(i.tx.Where("lease_id = ANY(?)", database.Array(leaseIDs)),
		func(balance model.Balance) uuid.UUID { return balance.LeaseID })
	if err != nil {
		return err
	}
	var writes []model.Balance
	for index, row := range rows {
		lease := leases[index]
		i.leaseRefs.requireUnique(row, "lease_ref", lease.LeaseRef)
		incoming := i.readSnapshot(row, "available")
		if row.isRefused {
			continue
		}
		stored, isStored := storedBalances[lease.ID]
		if isStored && incoming.asOf.Before(stored.AsOf) {
			i.result.UnchangedCount++
			continue
		}
		selected := i.selectSnapshot(snapshot{amount: stored.Available, asOf: stored.AsOf}, incoming)
		balance := model.Balance{LeaseID: lease.ID, Available: selected.amount, AsOf: selected.asOf}
		changed := target{rowNumber: row.number, lease: lease, subject: lease.LeaseRef}
		if !isStored {
			i.recordCreation(changed, func() Values { return formatBalance(balance, i.location) })
		} else if !i.recordUpdate(changed, formatBalance(stored, i.location), formatBalance(balance, i.location)) {
			continue
		}
		writes = append(writes, balance)
	}
	return saveBalances(i.tx, writes...)
}

func (i *balanceImporter) finishFile() error { return nil }

func saveBalances(tx *gorm.DB, balances ...model.Balance) error {
	return upsert(tx, balances, "lease_id", "available", "as_of")
}
