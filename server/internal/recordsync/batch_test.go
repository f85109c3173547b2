package recordsync

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestLatestEditOfOneDeviceWinsInAnyDeliveryOrder(t *testing.T) {
	const editCount = 6
	for seed := range uint64(200) {
		random := rand.New(rand.NewPCG(seed, 0))
		batch := newWriteBatch(&OwnerState{}, map[string]Record{}, time.Now())
		var requests []edit
		baseVersion := 0
		deliverRequest := func(request edit) int { return *batch.applyEdit(request.record, request.baseVersion).Version }

		for editIndex := range int64(editCount) {
			request := edit{record: Record{ID: "id", WriterDeviceID: "device", UpdatedAt: time.Unix(editIndex, 0)}, baseVersion: baseVersion}
			requests = append(requests, request)
			if isAnswered := random.IntN(2) == 0; isAnswered {
				baseVersion = deliverRequest(request)
			}
			deliverRequest(requests[random.IntN(len(requests))])
		}
		for _, index := range random.Perm(editCount) {
			deliverRequest(requests[index])
		}

		require.Equal(t, time.Unix(editCount-1, 0), batch.currentRecords["id"].UpdatedAt, "seed %d", seed)
	}
}
