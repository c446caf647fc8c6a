package show_test

import (
	"encoding/json"
	"fmt"
	"os"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/show"
)

const idPrefix = "00000000-0000-4000-8000-00000000000"

type ruleCase struct {
	Name          string
	ExpectedError api.ErrorCode
}

// ruleCases is the file that the app's ruleCases.test.ts runs too.
type ruleCases struct {
	Defaults struct{ Stage, Set, SetCommand, Placement, CueSend, Cue json.RawMessage }
	SetCases []struct {
		ruleCase
		Sets, Commands, ExpectedSets []json.RawMessage
		ExpectedStageFields          map[string]any
	}
	OrderCases []struct {
		ruleCase
		Stages, ExpectedStages [][]json.RawMessage
		Placements             []json.RawMessage
		ExpectedOrders         *[]api.StageOrder
	}
	CueCases []struct {
		ruleCase
		Send, ExpectedCue json.RawMessage
	}
}

func readRuleCases(t *testing.T) ruleCases {
	text, err := os.ReadFile("testdata/rule_cases.json")
	require.NoError(t, err)
	text = regexp.MustCompile(`"#([0-9a-f])"`).ReplaceAll(text, []byte(`"`+idPrefix+`${1}"`))
	text = regexp.MustCompile(`"(\d\d:\d\d)"`).ReplaceAll(text, []byte(`"${1}:00.000"`))
	text = regexp.MustCompile(`"(\d\d:\d\d:\d\d\.\d{3})"`).ReplaceAll(text, []byte(`"2030-07-05T${1}Z"`))
	return decodeLayers[ruleCases](t, text)
}

// decodeLayers decodes each JSON object over the previous ones.
func decodeLayers[T any](t *testing.T, layers ...json.RawMessage) T {
	var value T
	for _, layer := range layers {
		require.NoError(t, json.Unmarshal(layer, &value))
	}
	return value
}

func (c ruleCases) buildStages(t *testing.T, setsOfStages ...[]json.RawMessage) []api.Stage {
	var stages []api.Stage
	for stageIndex, sets := range setsOfStages {
		stage := decodeLayers[api.Stage](t, c.Defaults.Stage)
		stage.ID, stage.Sets = uuid.MustParse(fmt.Sprint(idPrefix, stageIndex+1)), []api.StageSet{}
		for position, fields := range sets {
			set := decodeLayers[api.StageSet](t, c.Defaults.Set, fields)
			set.StageID, set.Position = stage.ID, position
			stage.Sets = append(stage.Sets, set)
		}
		stages = append(stages, stage)
	}
	return stages
}

// run checks the error of apply, and calls its assertResult if the case expects none.
func (c ruleCase) run(t *testing.T, apply func(t *testing.T) (assertResult func(), err error)) {
	t.Run(c.Name, func(t *testing.T) {
		assertResult, err := apply(t)
		if c.ExpectedError != "" {
			require.ErrorIs(t, err, &apierror.Error{Body: api.Error{Code: c.ExpectedError, Message: string(c.ExpectedError)}})
			return
		}
		require.NoError(t, err)
		assertResult()
	})
}

func TestSetCommandCases(t *testing.T) {
	cases := readRuleCases(t)
	require.NotEmpty(t, cases.SetCases)
	for _, c := range cases.SetCases {
		c.run(t, func(t *testing.T) (assertResult func(), err error) {
			stage := cases.buildStages(t, c.Sets)[0]
			for _, fields := range c.Commands {
				require.NoError(t, err, "a command before the last failed")
				stage, err = show.ApplySetCommand(stage, decodeLayers[api.SetCommand](t, cases.Defaults.SetCommand, fields))
			}
			return func() {
				assert.Equal(t, cases.buildStages(t, c.ExpectedSets)[0].Sets, stage.Sets)
				assert.Subset(t, decodeLayers[map[string]any](t, encodeJSON(t, stage)), c.ExpectedStageFields)
			}, err
		})
	}
}

func TestOrderCommandCases(t *testing.T) {
	cases := readRuleCases(t)
	require.NotEmpty(t, cases.OrderCases)
	for _, c := range cases.OrderCases {
		c.run(t, func(t *testing.T) (assertResult func(), err error) {
			command := api.OrderCommand{ExpectedOrders: c.ExpectedOrders}
			for _, fields := range c.Placements {
				command.Sets = append(command.Sets, decodeLayers[api.SetPlacement](t, cases.Defaults.Placement, fields))
			}
			stages, err := show.ApplyOrderCommand(cases.buildStages(t, c.Stages...), command)
			return func() { assert.Equal(t, cases.buildStages(t, c.ExpectedStages...), stages) }, err
		})
	}
}

func TestCueCases(t *testing.T) {
	cases := readRuleCases(t)
	require.NotEmpty(t, cases.CueCases)
	defaultCue := decodeLayers[api.Cue](t, cases.Defaults.Cue)
	for _, c := range cases.CueCases {
		c.run(t, func(t *testing.T) (assertResult func(), err error) {
			send := decodeLayers[api.CueSend](t, cases.Defaults.CueSend, c.Send)
			cue, err := show.NewCue(send, defaultCue.SentBy, defaultCue.SentByName)
			return func() { assert.Equal(t, decodeLayers[api.Cue](t, cases.Defaults.Cue, c.ExpectedCue), cue) }, err
		})
	}
}

func encodeJSON(t require.TestingT, value any) json.RawMessage {
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return encoded
}
