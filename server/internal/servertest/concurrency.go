package servertest

import (
	"encoding/json"
	"sync"

	"setcall/server/internal/api"
)

// SendConcurrently calls send from requestCount goroutines at once. It counts the
// responses by error code, with successes under the empty code.
func SendConcurrently(requestCount int, send func(index int) Response) map[api.ErrorCode]int {
	responses := make([]Response, requestCount)
	var senders sync.WaitGroup
	for index := range responses {
		senders.Go(func() { responses[index] = send(index) })
	}
	senders.Wait()

	countsByCode := map[api.ErrorCode]int{}
	for _, response := range responses {
		var body api.Error
		if response.Status/100 != 2 && json.Unmarshal(response.Body, &body) != nil {
			body.Code = "malformed_response"
		}
		countsByCode[body.Code]++
	}
	return countsByCode
}
